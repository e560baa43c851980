import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  Icon,
  ListRow,
  NoSearchResults,
  RowGroup,
  ScrollScreen,
  SearchField,
  TitleRow,
  Typography,
} from '../../../../components';
import { spacing } from '../../../../theme';
import { matchesSearch } from '../../../../utils/text';
import { useFaqEntries, type FaqEntry } from './useFaqEntries';

function getSearchableText({
  question,
  explanation,
  listItems = [],
}: FaqEntry): string {
  return [
    question,
    explanation,
    ...listItems.flatMap(({ name, description }) => [name, description]),
  ].join(' ');
}

function FaqItem({ entry }: { entry: FaqEntry }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={entry.question}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Column gap={10} style={styles.explanation}>
          <Typography>{entry.explanation}</Typography>
          {entry.listItems?.map(({ name, description }) => (
            <TitleRow
              key={name}
              leading={<Icon name="check" size={18} color="success" />}
              titleVariant="rowTitle"
              title={name}
              subtitle={description}
            />
          ))}
        </Column>
      )}
    </>
  );
}

export function FaqScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const entries = useFaqEntries().filter(entry =>
    matchesSearch(getSearchableText(entry), searchText),
  );
  return (
    <ScrollScreen>
      <SearchField
        label={t('faq.search')}
        value={searchText}
        onChange={setSearchText}
      />
      <RowGroup>
        {entries.map(entry => (
          <FaqItem key={entry.question} entry={entry} />
        ))}
      </RowGroup>
      {entries.length === 0 && <NoSearchResults />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  explanation: { padding: spacing.cardPadding, paddingTop: 0 },
});
