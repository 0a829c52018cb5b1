import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import credits from '../../assets/content/credits.json';
import voices from '../../assets/content/voiceCredits.json';
import { fontsByLanguage } from '../../assets/fonts';
import { useLocale } from '../../components/hooks/useAppStore';
import { Group } from '../../components/parent/Group';
import { ParentScreen } from '../../components/parent/ParentScreen';
import { colors, spacing } from '../../components/theme';
import { Deferred } from '../../components/ui/Deferred';
import { Direction } from '../../components/ui/Direction';
import { Text } from '../../components/ui/Text';

const CREDITS_BY_GROUP = { voices, ...credits };
const GROUPS = ['voices', 'fonts', 'maps', 'icons'] as const;

export default function CreditsScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <ParentScreen title={t('credits.title')}>
      <Group title={t('credits.content')}>
        <Text variant="body" size={15} style={styles.entry}>
          {t('credits.contentBody')}
        </Text>
      </Group>
      <Deferred>
        {GROUPS.map((group) => (
          <Group key={group} title={t(`credits.${group}`)}>
            {CREDITS_BY_GROUP[group].map((entry) => (
              <Credit key={entry.title} {...entry} />
            ))}
          </Group>
        ))}
      </Deferred>
    </ParentScreen>
  );
}

/** Licence notices stay in their original English. */
function Credit({ title, credit, licence }: { title: string; credit: string; licence: string }): ReactNode {
  const { parent, parentBold } = fontsByLanguage.en;
  return (
    <Direction accessible style={styles.entry}>
      <Text variant="bodyBold" font={parentBold} style={styles.english}>
        {title}
      </Text>
      <Text variant="captionBold" font={parentBold} color={colors.text.link} style={styles.english}>
        {licence}
      </Text>
      <Text variant="caption" font={parent} color={colors.text.secondary} style={styles.english}>
        {credit}
      </Text>
    </Direction>
  );
}

const styles = StyleSheet.create({
  entry: { padding: spacing.lg, gap: 2 },
  english: { textAlign: 'left', writingDirection: 'ltr' },
});
