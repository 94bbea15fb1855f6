import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/RowGroup';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { LookupContext, LookupQuery } from '@/domain/lookupQuery';
import type { LookupResult } from '@/domain/lookupResult';
import { formatCount } from '@/lib/text';

import { createMatchedBook } from './lookupQueries';
import { MatchRow } from './MatchRow';
import { useSelectBook } from './useSelectBook';

interface MatchListProps {
  matches: LookupResult[];
  query: LookupQuery;
  context: LookupContext;
}

export function MatchList({ matches, query, context }: MatchListProps): ReactElement {
  const selectBook = useSelectBook(context);
  useAnnouncement(`${formatCount(matches.length, 'book')} found`);
  return (
    <>
      <RowGroup>
        {matches.map((match) => (
          <MatchRow
            key={match.workKey}
            book={createMatchedBook(match, query, context)}
            firstYear={match.firstYear}
            onPress={selectBook}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textSecondary" isCentered>
        From Open Library
      </AppText>
    </>
  );
}
