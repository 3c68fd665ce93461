import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { ScrollDividers } from '../../components/ScrollDividers';
import { Wordmark } from '../../components/Wordmark';
import type { Hold } from '../../domain/hold/hold';
import { listHoldsByStatus } from '../../domain/hold/holdStatus';
import { useAppData, useTier } from '../../libs/hooks/useAppStore';
import { useClippedEdges } from '../../libs/hooks/useClippedEdges';
import { SCREEN_MARGIN } from '../../libs/theme';
import { AdBar } from './AdBar';
import { HoldSectionHeader } from './HoldSectionHeader';
import { HomeEmptyState } from './HomeEmptyState';
import { HomeNotices } from './HomeNotices';
import { ReadyCard } from './ReadyCard';
import { SavingsSummary } from './SavingsSummary';
import { WaitingRow } from './WaitingRow';

const SECTIONS = ['ready', 'waiting'] as const;

type ListItem = Hold | { id: (typeof SECTIONS)[number]; holdCount: number };

export function HomeScreen(): ReactElement {
  const holds = useAppData(data => data.holds);
  const { hasAds } = useTier();
  const { edges, scrollHandlers } = useClippedEdges();
  const items = useMemo(() => buildListItems(holds), [holds]);
  return (
    <Screen extendsToBottom>
      <TabHeader title={<Wordmark />} />
      <ScrollDividers edges={edges}>
        <Animated.FlatList
          {...scrollHandlers}
          data={items}
          keyExtractor={item => item.id}
          renderItem={({ item }) => (
            <Animated.View entering={FadeIn} exiting={FadeOut}>
              {renderListItem(item)}
            </Animated.View>
          )}
          itemLayoutAnimation={LinearTransition}
          // On Android, clipping makes a row blink during a layout transition.
          removeClippedSubviews={false}
          skipEnteringExitingAnimations
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <>
              <HomeNotices />
              <SavingsSummary />
            </>
          }
          ListEmptyComponent={<HomeEmptyState isFirstUse={holds.length === 0} />}
        />
      </ScrollDividers>
      {hasAds && <AdBar />}
    </Screen>
  );
}

function buildListItems(holds: Hold[]): ListItem[] {
  return SECTIONS.flatMap(status => {
    const sectionHolds = listHoldsByStatus(holds, status);
    return sectionHolds.length === 0
      ? []
      : [{ id: status, holdCount: sectionHolds.length }, ...sectionHolds];
  });
}

function renderListItem(item: ListItem): ReactElement {
  if ('holdCount' in item) {
    return <HoldSectionHeader status={item.id} holdCount={item.holdCount} />;
  }
  return item.status === 'ready' ? <ReadyCard hold={item} /> : <WaitingRow hold={item} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
