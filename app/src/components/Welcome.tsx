import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FormStatus } from '@/hooks/useSchemaForm';
import { palette } from '@/style/palette';
import { shadow, space } from '@/style/shape';

import { Button } from './Button';
import { Page, PageScroll } from './Page';
import { Card, Column } from './Stack';
import { Heading, Text } from './Text';

interface Props {
  title: string;
  caption: string;
  form: FormStatus;
  action: string;
  /** Other ways to go from here. */
  links: ReactNode;
  children: ReactNode;
}

/** The sage page, headed by a bib, that everyone outside a club sees. */
export function Welcome({ title, caption, form, action, ...parts }: Props) {
  return (
    <Page ground="sage">
      <PageScroll>
        <View style={styles.bib}>
          <Text variant="label" centered style={styles.band}>
            Running Club
          </Text>
          <Column gap={2} style={styles.face}>
            <Heading variant="title" centered>
              {title}
            </Heading>
            <Text variant="caption" centered>
              {caption}
            </Text>
          </Column>
        </View>
        <Card gap={space.gap}>
          {parts.children}
          <Button
            block
            look="primary"
            label={action}
            busy={form.busy}
            onPress={form.submit}
          />
        </Card>
        <Column gap={0}>{parts.links}</Column>
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  bib: {
    marginHorizontal: space.gap,
    marginTop: 36,
    marginBottom: space.gap,
    backgroundColor: palette.paper,
    boxShadow: shadow.paper,
    transform: [{ rotate: '-2deg' }],
  },
  band: { padding: 12, backgroundColor: palette.green },
  face: { paddingHorizontal: space.gap, paddingVertical: 28 },
});
