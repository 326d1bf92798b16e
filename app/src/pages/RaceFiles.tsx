import { Button } from '@/components/Button';
import { SubPage } from '@/components/Page';
import { Card } from '@/components/Stack';
import { Heading, Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/stores/connection';
import { chooseFile, exportRaces } from '@/stores/raceFiles';
import type { PageProps } from '@/type/routes';

export function RaceFiles({ navigation }: PageProps<'RaceFiles'>) {
  const disabled = !useOnline();
  const exporting = useAction(exportRaces);
  const choosing = useAction(async () => {
    if (await chooseFile()) {
      navigation.navigate('ImportPreview');
    }
  });

  return (
    <SubPage title="Import and export" offlineNote="Files need a connection.">
      <Card gap={12}>
        <Heading>Bring your history</Heading>
        <Text>
          Choose a CSV file: your own spreadsheet, a results table, or an export
          from your watch. You check every race before anything is saved.
        </Text>
        <Button
          block
          look="primary"
          label="Choose a file"
          disabled={disabled}
          busy={choosing.busy}
          onPress={() => choosing.run()}
        />
      </Card>
      <Card gap={12}>
        <Heading>Take it with you</Heading>
        <Text>
          All your races, as a CSV file that opens in any spreadsheet.
        </Text>
        <Button
          block
          label="Export my races"
          disabled={disabled}
          busy={exporting.busy}
          onPress={() => exporting.run()}
        />
      </Card>
    </SubPage>
  );
}
