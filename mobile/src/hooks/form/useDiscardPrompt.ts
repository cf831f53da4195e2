import { usePreventRemove } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { useFeedback } from '../core/contexts';
import { useAppNavigation } from '../core/useAppNavigation';

/** Asks before the screen closes while `hasChanges`, unless `isSaved` returns true by then. */
export function useDiscardPrompt(hasChanges: boolean, isSaved: () => boolean): void {
  const navigation = useAppNavigation();
  const { requestConfirmation } = useFeedback();

  usePreventRemove(hasChanges, ({ data }) => {
    if (isSaved()) return navigation.dispatch(data.action);
    Keyboard.dismiss();
    void requestConfirmation({
      icon: 'pencil-off-outline',
      title: 'Discard changes?',
      message: 'What you entered here won’t be saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
