import {
  formatAmount,
  formatDate,
  formatInteger,
  joinParts,
  type OdometerUnit,
  PROJECT_STATUS_LABELS,
  type SharedProject,
} from '@gable/domain';
import type { ReactElement } from 'react';

import { PublicPage } from '../public-pages/PublicPage';

interface ItemHistoryProps {
  item: SharedProject['items'][number];
  odometerUnit: OdometerUnit;
}

function ItemHistory({ item, odometerUnit }: ItemHistoryProps): ReactElement {
  return (
    <div className="rows">
      <h3>{item.name}</h3>
      <ul>
        {item.serviceEvents.map(({ date, description, odometer }, index) => (
          <li key={index}>
            <p className="multiline">{description}</p>
            <p className="detail">
              {joinParts([
                formatDate(date),
                odometer !== null && `${formatInteger(odometer)} ${odometerUnit}`,
              ])}
            </p>
          </li>
        ))}
        {item.serviceEvents.length === 0 && <li className="muted">No service logged yet.</li>}
      </ul>
    </div>
  );
}

/** The read-only page that a service pro opens from a share link. */
export function ProjectSharePage({ share }: { share: SharedProject }): ReactElement {
  const { project, items, currency, odometerUnit } = share;
  return (
    <PublicPage title={project.title}>
      <h1>{project.title}</h1>
      <p className="badge">{PROJECT_STATUS_LABELS[project.status]}</p>
      <dl className="tiles">
        <div className="card">
          <dt>Estimate</dt>
          <dd>
            {project.estimateCents === null
              ? 'None yet'
              : formatAmount(project.estimateCents, currency)}
          </dd>
        </div>
        <div className="card">
          <dt>Date</dt>
          <dd>{project.scheduledDate === null ? 'Not set' : formatDate(project.scheduledDate)}</dd>
        </div>
      </dl>
      {project.scope !== '' && (
        <section>
          <h2>Scope of work</h2>
          <p className="card multiline">{project.scope}</p>
        </section>
      )}
      <section>
        <h2>Service history</h2>
        {items.map((item, index) => (
          <ItemHistory key={index} item={item} odometerUnit={odometerUnit} />
        ))}
        {items.length === 0 && (
          <p className="card muted">No equipment is linked to this project.</p>
        )}
      </section>
      <p className="footnote detail">
        This page is read-only. To ask a question or send a quote, reply to the person who shared
        it.
      </p>
    </PublicPage>
  );
}
