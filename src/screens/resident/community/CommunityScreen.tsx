import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SubTabs } from '../../../components';
import { FacilitySection } from './facilities/FacilitySection';
import { FeedSection } from './feed/FeedSection';
import { VoteSection } from './votes/VoteSection';

const sectionKeys = ['feed', 'facilities', 'votes'] as const;

export function CommunityScreen() {
  const { t } = useTranslation();
  const [sectionKey, setSectionKey] =
    useState<(typeof sectionKeys)[number]>('feed');
  return (
    <>
      <SubTabs
        values={sectionKeys}
        selectedValue={sectionKey}
        getLabel={key => t(`community.${key}`)}
        onSelect={setSectionKey}
      />
      {sectionKey === 'feed' && <FeedSection />}
      {sectionKey === 'facilities' && <FacilitySection />}
      {sectionKey === 'votes' && <VoteSection />}
    </>
  );
}
