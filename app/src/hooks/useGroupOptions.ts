import { namedOptions } from '@/components/form/ChoiceField';
import { club } from '@/stores/club';

import { useRemote } from './useRemote';

export function useGroupOptions() {
  const groups = useRemote(club).data?.groups;
  return [{ label: 'No group', value: null }, ...namedOptions(groups)];
}
