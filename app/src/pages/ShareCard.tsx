import { StyleSheet, View } from 'react-native';

import { MedalIcon, ShareIcon } from '@/assets/icons';
import { Button } from '@/components/Button';
import { SubPage } from '@/components/Page';
import { BibCard } from '@/components/races/BibCard';
import { RaceGone } from '@/components/races/RaceGone';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { usePaperWidth } from '@/hooks/usePaperWidth';
import { useImageSharing } from '@/hooks/useSharing';
import { useMember } from '@/stores/account';
import { useRace, useRaceLog } from '@/stores/races';
import { palette } from '@/style/palette';
import { space } from '@/style/shape';
import type { PageProps } from '@/type/routes';

/** 4:5, the tallest shape that social feeds show uncropped. */
const IMAGE = { width: 1080, height: 1350 };

export function ShareCard({ route }: PageProps<'ShareCard'>) {
  const race = useRace(route.params.raceId);
  const bests = useRaceLog(log => log.bests);
  const { displayName } = useMember();
  const sharing = useImageSharing();
  // A multiple of four keeps the height whole.
  const width = Math.floor(usePaperWidth() / 4) * 4;
  const height = (width * IMAGE.height) / IMAGE.width;

  if (!race) {
    return <RaceGone />;
  }
  const isPr = bests.get(race.distanceLabel) === race;
  const fileName = `${race.name} ${race.date}.png`;

  return (
    <SubPage title="Share your result" ground="white">
      <View
        ref={sharing.ref}
        collapsable={false}
        style={[styles.card, { width, height }]}>
        <Text variant="caption" maxScale={1} style={{ fontSize: width / 11 }}>
          {isPr ? 'A personal record!' : 'Another one finished!'}
        </Text>
        <BibCard
          race={race}
          runner={displayName}
          isPr={isPr}
          width={width * 0.86}
        />
        <Row gap={6}>
          <MedalIcon size={18} color={palette.ink} />
          <Text variant="label" maxScale={1}>
            Running Club
          </Text>
        </Row>
      </View>
      <Button
        block
        look="primary"
        icon={ShareIcon}
        label="Share image"
        busy={sharing.busy}
        onPress={() => sharing.run({ fileName, ...IMAGE })}
      />
    </SubPage>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: space.tight,
    backgroundColor: palette.paleGreen,
  },
});
