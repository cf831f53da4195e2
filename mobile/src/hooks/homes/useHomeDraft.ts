import {
  COUNTRY_NAMES,
  type Edit,
  HOME_DEFAULTS,
  type HomeCreateFields,
  type HomeFields,
  type HomeKind,
  listLiveRecords,
  sortByText,
  type Unit,
} from '@gable/domain';
import { useRef, useState } from 'react';

import { pickChangedFields } from '../../utils/formValues';
import { useAccount, useServices } from '../core/contexts';
import { useAppNavigation } from '../core/useAppNavigation';

interface HomeDraft {
  initialFields: HomeFields;
  initialUnits: Unit[];
  saveHome: (fields: Omit<HomeCreateFields, 'kind'>, otherEdits?: Edit[]) => Promise<void>;
  /** Opens a new home's Dashboard, or returns from editing an existing one. */
  leaveForm: () => void;
}

/** The home that a form edits or, without `homeId`, creates. */
export function useHomeDraft(kind: HomeKind, homeId: string | undefined): HomeDraft {
  const navigation = useAppNavigation();
  const account = useAccount();
  const { regionCode } = useServices().deviceInfo;
  const [initialState] = useState(() => account.store.getState().homes.get(homeId ?? ''));
  const createdHomeIdRef = useRef<string | null>(null);
  const defaultCountry = regionCode && regionCode in COUNTRY_NAMES ? regionCode : 'US';

  return {
    initialFields: initialState?.home ?? { ...HOME_DEFAULTS, name: '', country: defaultCountry },
    initialUnits: initialState
      ? sortByText(listLiveRecords(initialState.records.units), (unit) => unit.label)
      : [],
    saveHome: async (fields, otherEdits = []) => {
      if (!initialState) {
        createdHomeIdRef.current = await account.editor.createHome({ ...fields, kind }, otherEdits);
        return;
      }
      const changedFields = pickChangedFields(initialState.home, fields);
      const homeEdits: Edit[] =
        Object.keys(changedFields).length > 0
          ? [{ type: 'updateHome', fields: changedFields }]
          : [];
      await account.editor.saveEdits(initialState.home.id, [...homeEdits, ...otherEdits]);
    },
    leaveForm: () => {
      if (createdHomeIdRef.current) account.openHome(createdHomeIdRef.current);
      else navigation.goBack();
    },
  };
}
