import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import type { IconButtonProps } from '../buttons/IconButton';
import { IconTile } from '../ui/IconTile';

interface SheetAction extends IconButtonProps {
  detail?: string;
}

interface ActionSheetProps {
  title: string;
  /** A false entry is left out. */
  actions: (SheetAction | false)[];
  onDismiss: () => void;
  /** Shown above the actions. */
  children?: ReactNode;
}

/** Runs one of a few actions, and closes. */
export function ActionSheet({
  title,
  actions,
  onDismiss,
  children,
}: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <ScrollView>
        {children}
        {actions
          .filter((action) => action !== false)
          .map(({ icon, label, detail, tone = 'accent', onPress }) => (
            <OptionRow
              key={label}
              role="button"
              label={label}
              detail={detail}
              leading={<IconTile icon={icon} tone={tone} />}
              onPress={() => {
                onDismiss();
                onPress();
              }}
            />
          ))}
      </ScrollView>
    </Sheet>
  );
}
