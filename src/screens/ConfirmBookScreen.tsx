import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { MessageView } from '@/components/MessageView';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { useAnnouncement } from '@/components/useAnnouncement';
import { FullTextStatus } from '@/features/lookup/FullTextStatus';
import { describeQuery } from '@/features/lookup/lookupQueries';
import { ManualEntryForm } from '@/features/lookup/ManualEntryForm';
import { MatchList } from '@/features/lookup/MatchList';
import { MatchListSkeleton } from '@/features/lookup/MatchListSkeleton';
import { TypeTitleButton } from '@/features/lookup/TypeTitleButton';
import { useBookLookup } from '@/features/lookup/useBookLookup';
import type { RootScreenProps } from '@/navigation/types';

export function ConfirmBookScreen({
  navigation,
  route,
}: RootScreenProps<'ConfirmBook'>): ReactElement {
  const { query } = route.params;
  const context =
    query.type === 'isbn'
      ? { ...route.params.context, unmatchedIsbn: query.isbn }
      : route.params.context;
  const lookup = useBookLookup(query);
  useAnnouncement(lookup.status === 'unmatched' ? 'No matches' : null);

  if (lookup.status === 'unmatched') {
    return (
      <ManualEntryForm
        title="No matches"
        subtitle={`Open Library has nothing for ${describeQuery(query)}. You can enter the book yourself.`}
        query={query}
        context={context}
      >
        {query.source !== 'typed' && <TypeTitleButton context={context} />}
      </ManualEntryForm>
    );
  }

  const footer = (
    <>
      {lookup.status === 'unreachable' && <Button label="Retry" onPress={lookup.retry} />}
      {query.type === 'page' && <TypeTitleButton context={context} />}
      <Button
        variant="secondary"
        icon={PenLine}
        label="Enter manually"
        onPress={() => navigation.navigate('ManualEntry', { query, context })}
      />
    </>
  );

  if (lookup.status === 'unreachable') {
    return (
      <Screen footer={footer}>
        <MessageView
          illustration={<IconTile icon={CloudOff} />}
          title="Can't reach the book catalogue"
          message="You can keep this ending now and find its cover later."
        >
          {lookup.fullTextStatus === 'timed-out' && (
            <Button
              variant="secondary"
              icon={Hourglass}
              label="Search longer"
              onPress={lookup.startLongSearch}
            />
          )}
        </MessageView>
      </Screen>
    );
  }

  return (
    <Screen footer={footer}>
      {lookup.status === 'searching' ? (
        <>
          <ScreenTitle title="Looking it up…" subtitle={`Searching for ${describeQuery(query)}`} />
          <MatchListSkeleton />
        </>
      ) : (
        <>
          <ScreenTitle title="Is this the one?" subtitle={`Matches for ${describeQuery(query)}`} />
          <MatchList matches={lookup.matches} query={query} context={context} />
        </>
      )}
      <FullTextStatus lookup={lookup} />
    </Screen>
  );
}
