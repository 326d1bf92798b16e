import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { isAdmin, useMember } from '@/stores/account';
import { club } from '@/stores/club';
import { space } from '@/style/shape';

import { Button } from './Button';
import { ClippedNote } from './Notes';
import { Row } from './Stack';
import { Text } from './Text';

/** Leads the organiser of a club with no site yet to its settings. */
export function FirstSteps() {
  const { navigate } = useNavigation();
  const member = useMember();
  const { data } = club.useSnapshot();
  if (!isAdmin(member) || data?.sites.length !== 0) {
    return null;
  }
  return (
    <ClippedNote>
      <Text variant="label">{data.name} is ready</Text>
      <Text>
        Add the place where you train, then give your runners the join code.
      </Text>
      <Row style={styles.action}>
        <Button
          look="primary"
          label="Set up the club"
          onPress={() => navigate('ClubAdmin')}
        />
      </Row>
    </ClippedNote>
  );
}

const styles = StyleSheet.create({
  action: { marginTop: space.tight },
});
