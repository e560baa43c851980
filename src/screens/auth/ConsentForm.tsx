import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import {
  Card,
  QueryContent,
  ScrollScreen,
  WriteButton,
} from '../../components';
import { useLocale, useWriteAction } from '../../hooks';
import { BrandHeading } from './BrandHeading';
import { ConsentItem } from './ConsentItem';

const documentParts = ['terms', 'privacy'] as const;

interface ConsentFormProps {
  title: string;
  onAccept: (version: string) => unknown;
  children: ReactNode;
}

export function ConsentForm({ title, onAccept, children }: ConsentFormProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const query = api.useGetConsentDocumentQuery();
  const version = query.currentData?.version;
  // A tick belongs to the version that was displayed, so a newer text clears it.
  const [acceptedVersions, setAcceptedVersions] = useState({
    terms: '',
    privacy: '',
  });
  const acceptAction = useWriteAction(async () => version && onAccept(version));

  return (
    <ScrollScreen
      footer={
        <WriteButton
          label={t('common.continue')}
          disabled={documentParts.some(
            part => acceptedVersions[part] !== version,
          )}
          action={acceptAction}
        />
      }
    >
      <BrandHeading title={title} message={t('consent.message')} />
      <QueryContent query={query}>
        {document => (
          <Card>
            {documentParts.map(part => (
              <ConsentItem
                key={part}
                label={t(`consent.${part}`)}
                text={document[part][locale]}
                isChecked={acceptedVersions[part] === version}
                onChange={isChecked =>
                  setAcceptedVersions({
                    ...acceptedVersions,
                    [part]: isChecked ? document.version : '',
                  })
                }
              />
            ))}
          </Card>
        )}
      </QueryContent>
      {children}
    </ScrollScreen>
  );
}
