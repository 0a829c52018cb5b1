import type { Icon } from 'phosphor-react-native';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { colors, radii } from '../theme';
import { Row } from './Row';

export interface NoticeProps {
  tone: keyof typeof colors.notice;
  icon: Icon;
  title: string;
  body?: string;
}

export function Notice({ tone, ...props }: NoticeProps): ReactNode {
  const { content, background } = colors.notice[tone];
  useEffect(() => AccessibilityInfo.announceForAccessibility(props.title), [props.title]);
  return (
    <View accessible role="alert" style={{ borderRadius: radii.parentButton, backgroundColor: background }}>
      <Row {...props} color={content} />
    </View>
  );
}
