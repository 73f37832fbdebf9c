import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoredRecord } from '@/storage';
import { Card, Checkbox, ListGroup, SectionTitle, Text } from '@/ui';
import { GUIDES, type GuideType } from '../../guides';
import { checkedDocumentsRecord } from '../../store/records';
import { ProgressBar } from '../ProgressBar';

export function DocumentChecklist({ type }: { type: GuideType }): ReactNode {
  const { t } = useTranslation();
  const [checkedKeys, updateCheckedKeys] = useStoredRecord(checkedDocumentsRecord);
  const { documentGroups } = GUIDES[type];
  const documentIds = documentGroups.flatMap((group) => group.documentIds);

  function isChecked(documentId: string): boolean {
    return checkedKeys.includes(`${type}.${documentId}`);
  }

  function setChecked(documentId: string, checked: boolean): void {
    const key = `${type}.${documentId}`;
    updateCheckedKeys((keys) => (checked ? [...keys, key] : keys.filter((other) => other !== key)));
  }

  const checkedCount = documentIds.filter(isChecked).length;
  return (
    <>
      <Card className="gap-2">
        <Text variant="subtitle" accessibilityLiveRegion="polite">
          {t('help.guides.checklistProgress', { checkedCount, totalCount: documentIds.length })}
        </Text>
        <ProgressBar fraction={checkedCount / documentIds.length} />
        <Text variant="label" tone="onSurfaceVariant">
          {t('help.guides.checklistHint')}
        </Text>
      </Card>
      {documentGroups.map((group) => (
        <Fragment key={group.id}>
          <SectionTitle title={t(`help.guides.documentGroups.${group.id}`)} />
          <ListGroup>
            {group.documentIds.map((documentId) => (
              <Checkbox
                key={documentId}
                label={t(`help.guides.documents.${documentId}`)}
                checked={isChecked(documentId)}
                onChange={(checked) => setChecked(documentId, checked)}
                className="my-0.5 px-3.5"
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </>
  );
}
