import { CodeScanner } from '@/components/attendance/CodeScanner';
import { Button } from '@/components/Button';
import { SubPage } from '@/components/Page';
import { Text } from '@/components/Text';
import { useSession } from '@/hooks/useSession';
import type { PageProps } from '@/type/routes';
import { whenOf } from '@/utils/sessionWords';

export function Scanner({ route, navigation }: PageProps<'Scanner'>) {
  const { sessionId } = route.params;
  const session = useSession(sessionId).data;
  return (
    <SubPage title="Scan" ground="white">
      {session && (
        <Text variant="small" tone="soft" centered>
          {session.title} · {whenOf(session)}
        </Text>
      )}
      <CodeScanner sessionId={sessionId} />
      <Button block label="Mark by hand" onPress={navigation.goBack} />
    </SubPage>
  );
}
