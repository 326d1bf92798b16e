import { canManage, useMember } from '@/stores/account';
import { club } from '@/stores/club';

export function useManagedSites() {
  const member = useMember();
  const sites = club.useSnapshot().data?.sites ?? [];
  return sites.filter(site => canManage(member, site.id));
}
