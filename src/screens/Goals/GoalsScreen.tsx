import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenBody } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { ScrollDividers } from '../../components/ScrollDividers';
import { SectionHeader } from '../../components/SectionHeader';
import { groupGoals } from '../../domain/goal/groupGoals';
import { useAppData } from '../../libs/hooks/useAppStore';
import { useClippedEdges } from '../../libs/hooks/useClippedEdges';
import { SCREEN_MARGIN } from '../../libs/theme';
import { GoalCard } from './GoalCard';
import { NewGoalButton } from './NewGoalButton';

export function GoalsScreen(): ReactElement {
  const { t } = useTranslation(['goals', 'common']);
  const goals = useAppData(data => data.goals);
  const { edges, scrollHandlers } = useClippedEdges();
  const { currentGoals, archivedGoals } = groupGoals(goals);

  const newGoalPrompt =
    currentGoals.length === 0 ? (
      <EmptyState icon="flag-outline" title={t('empty.title')} message={t('empty.message')}>
        <NewGoalButton />
      </EmptyState>
    ) : (
      <NewGoalButton />
    );
  return (
    <Screen extendsToBottom>
      <TabHeader title={t('common:tabs.Goals')} />
      {goals.length === 0 ? (
        <ScreenBody>{newGoalPrompt}</ScreenBody>
      ) : (
        <ScrollDividers edges={edges}>
          <SectionList
            {...scrollHandlers}
            sections={[
              { key: 'current', data: currentGoals },
              { key: 'archived', data: archivedGoals },
            ]}
            keyExtractor={goal => goal.id}
            renderItem={({ item }) => <GoalCard goal={item} />}
            renderSectionHeader={({ section: { key, data } }) =>
              key === 'archived' && data.length > 0 ? (
                <SectionHeader title={t('archived')} detail={String(data.length)} />
              ) : null
            }
            renderSectionFooter={({ section }) =>
              section.key === 'current' ? newGoalPrompt : null
            }
            stickySectionHeadersEnabled={false}
            contentContainerStyle={styles.list}
          />
        </ScrollDividers>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 20 },
});
