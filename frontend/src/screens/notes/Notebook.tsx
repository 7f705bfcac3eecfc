import type { NoteFilter } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { NotebookCard } from './NotebookCard';
import { Button } from '../../components/Button';
import { buildOptions, ChipSelect } from '../../components/Chip';
import { FloatingButton } from '../../components/FloatingButton';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/screen/PagedList';
import { Toolbar } from '../../components/screen/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { EmptyState } from '../../components/states/EmptyState';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { useNoteSearch } from '../../hooks/notesSearch';

const FILTER_OPTIONS = buildOptions<NoteFilter>({
  all: 'All',
  opponent: 'Opponents',
  activity: 'Activities',
  general: 'General',
});

function NotebookSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={150} />
      <SkeletonBlock height={120} />
      <SkeletonBlock height={150} />
    </Skeleton>
  );
}

export function Notebook(): ReactElement {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<NoteFilter>('all');
  const search = useNoteSearch(searchText, filter);
  const hasEmptyState = search.data?.length === 0;
  const isNotebookEmpty = hasEmptyState && search.totalCount === 0;

  function clearSearch(): void {
    setSearchText('');
    setFilter('all');
  }

  function renderEmptyState(): ReactElement {
    if (isNotebookEmpty) {
      return (
        <EmptyState
          icon="create"
          title="Start your notebook"
          message="Keep private notes on what works against a rival, or what to practise."
        >
          <Button icon="add" label="New note" onPress={() => navigation.navigate('NoteEditor')} />
        </EmptyState>
      );
    }
    if (search.isSyncing) return <NotebookSkeleton />;
    return (
      <EmptyState icon="search" title="No notes found" message="Try another word, tag or name.">
        <Button variant="tinted" label="Show all notes" onPress={clearSearch} />
      </EmptyState>
    );
  }

  return (
    <>
      {!isNotebookEmpty && (
        <Toolbar>
          <SearchField label="Search notes" value={searchText} onChangeText={setSearchText} />
          <ChipSelect options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
        </Toolbar>
      )}
      <PagedList
        hasFloatingButton={!hasEmptyState}
        query={search}
        skeleton={<NotebookSkeleton />}
        header={
          search.error !== null &&
          search.totalCount > 0 && (
            <Notice
              tone="warning"
              icon="alert-circle-outline"
              message="Your notebook didn’t refresh, so some notes may be missing."
            >
              <Button isSmall variant="secondary" label="Retry" onPress={search.refetch} />
            </Notice>
          )
        }
        renderItem={(note) => <NotebookCard note={note} searchText={searchText} />}
        empty={renderEmptyState()}
      />
      {!hasEmptyState && (
        <FloatingButton label="New note" onPress={() => navigation.navigate('NoteEditor')} />
      )}
    </>
  );
}
