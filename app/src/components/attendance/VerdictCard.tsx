import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import {
  CircleCheckIcon,
  CircleXIcon,
  TriangleAlertIcon,
} from '@/assets/icons';
import type { Verdict } from '@/hooks/useScanning';
import { palette } from '@/style/palette';

import { Button } from '../Button';
import { Card, Fill, Row } from '../Stack';
import { Text } from '../Text';

const LOOKS = {
  success: { icon: CircleCheckIcon, tone: 'ink' },
  warning: { icon: TriangleAlertIcon, tone: 'ink' },
  error: { icon: CircleXIcon, tone: 'white' },
} as const;

interface Props {
  verdict: Verdict;
  onSend(payload: string, walkIn: boolean): void;
}

export function VerdictCard({ verdict, onSend }: Props) {
  const { kind, text, detail, next } = verdict;
  const { icon: Glyph, tone } = LOOKS[kind];
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <Card role="alert" gap={12} style={styles[kind]}>
      <Row gap={12}>
        <Glyph size={32} color={palette[tone]} />
        <Fill>
          <Text variant="figure" tone={tone}>
            {text}
          </Text>
          {detail && <Text tone={tone}>{detail}</Text>}
        </Fill>
      </Row>
      {next && (
        <Button
          block
          label={next.label}
          onPress={() => onSend(next.payload, next.walkIn)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  success: { backgroundColor: palette.green },
  warning: { backgroundColor: palette.amber },
  error: { backgroundColor: palette.redText },
});
