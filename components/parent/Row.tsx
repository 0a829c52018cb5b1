import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../hooks/useAppStore';
import { colors, radii, spacing } from '../theme';
import { Icon as ChildIcon } from '../ui/Icon';
import { TapTarget, type TapTargetProps } from '../ui/TapTarget';
import { Text } from '../ui/Text';
import { ParentIcon } from './ParentIcon';

interface RowProps {
  icon: Icon;
  title: string;
  body?: string;
  /** For both the icon and the title. */
  color?: string;
  accessory?: ReactNode;
  /** Beside the title, or under it where there is no room. */
  tag?: ReactNode;
}

export function Row({ icon, title, body, color, accessory, tag }: RowProps): ReactNode {
  return (
    <View style={styles.row}>
      <ParentIcon icon={icon} color={color} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text variant="bodyBold" color={color} style={styles.shrinkable}>
            {title}
          </Text>
          {tag}
        </View>
        {body && (
          <Text variant="caption" color={colors.text.secondary}>
            {body}
          </Text>
        )}
      </View>
      {accessory}
    </View>
  );
}

type ButtonRowProps = RowProps &
  Pick<TapTargetProps, 'onPress' | 'role' | 'aria-checked'> & {
    /** What the accessory says, for a screen reader. */
    detail?: string;
  };

export function ButtonRow({ onPress, role, 'aria-checked': isChecked, detail, ...props }: ButtonRowProps): ReactNode {
  return (
    <TapTarget
      label={detail ? `${props.title}, ${detail}` : props.title}
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Row accessory={<Chevron />} {...props} />
    </TapTarget>
  );
}

export function Chevron(): ReactNode {
  return <ParentIcon icon={CaretRightIcon} size={18} color={colors.text.secondary} isDirectional />;
}

export function LinkRow(props: Pick<ButtonRowProps, 'icon' | 'title' | 'onPress'>): ReactNode {
  const { t } = useLocale();
  return (
    <ButtonRow
      {...props}
      role="link"
      detail={t('parent.opensBrowser')}
      accessory={<ParentIcon icon={ArrowSquareOutIcon} size={20} color={colors.text.secondary} isDirectional />}
    />
  );
}

export function LockedRow(props: Pick<ButtonRowProps, 'icon' | 'title' | 'onPress'>): ReactNode {
  const { t } = useLocale();
  const { content } = colors.notice.warning;
  const tag = (
    <View style={styles.tag}>
      <ChildIcon name="padlock" size={14} color={content} />
      <Text variant="chart" color={content} style={styles.shrinkable}>
        {t('parent.unlockRequired')}
      </Text>
    </View>
  );
  return <ButtonRow {...props} detail={t('parent.unlockRequired')} tag={tag} accessory={null} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  pressed: { backgroundColor: colors.surface.pressed },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
    backgroundColor: colors.notice.warning.background,
  },
  shrinkable: { flexShrink: 1 },
});
