import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { confirmLoss } from '@/stores/question';

/** Asks before any way back, gesture or button, throws away unsaved work. */
export function useDiscardGuard(hasUnsavedWork: boolean) {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const discard = await confirmLoss({
      title: 'Discard your changes?',
      action: 'Discard',
      dismiss: 'Keep editing',
    });
    if (discard) {
      navigation.dispatch(data.action);
    }
  });
}
