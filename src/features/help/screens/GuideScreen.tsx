import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '@/features/profile';
import {
  ActionBar,
  Button,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  ScrollBody,
  SegmentedControl,
  StackHeader,
} from '@/ui';
import { CostList } from '../components/guide/CostList';
import { DocumentChecklist } from '../components/guide/DocumentChecklist';
import { GuideSteps } from '../components/guide/GuideSteps';
import { GUIDES } from '../guides';
import { getNewRequestHref, HELP_HREF } from '../routes';

const SECTIONS = ['steps', 'documents', 'costs'] as const;

export function GuideScreen(): ReactNode {
  const { t } = useTranslation();
  const { type } = useLocalSearchParams<{ type: string }>();
  const { updateProfile } = useProfile();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('steps');
  if (type !== 'mortgage' && type !== 'repeat') {
    return <Redirect href={getNewRequestHref('lawyer')} />;
  }

  function openCalculator(): void {
    if (type === 'repeat') updateProfile({ isRepeatBuyer: true });
    router.dismissTo('/calculator');
  }

  return (
    <Screen>
      <StackHeader title={t(`help.types.${type}`)} fallbackHref={HELP_HREF} />
      <View className="px-4 pb-3">
        <SegmentedControl
          options={SECTIONS.map((value) => ({ value, label: t(`help.guides.sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      </View>
      {/* The key makes each section start at its top. */}
      <ScrollBody key={section}>
        {section === 'steps' && (
          <>
            <Notice message={t(`help.guides.introductions.${type}`)} />
            <GuideSteps stepIds={GUIDES[type].stepIds} />
          </>
        )}
        {section === 'documents' && <DocumentChecklist type={type} />}
        {section === 'costs' && <CostList />}
        <ListGroup leading="tile">
          <ListRow
            prominent
            icon="calculator-outline"
            title={t('help.guides.calculate')}
            subtitle={t(`help.guides.calculateHints.${type}`)}
            onPress={openCalculator}
          />
          <ListRow
            prominent
            icon="briefcase-outline"
            title={t('help.guides.askLawyer')}
            subtitle={t('help.guides.askLawyerHint')}
            onPress={() => router.navigate(getNewRequestHref('lawyer'))}
          />
        </ListGroup>
      </ScrollBody>
      <ActionBar>
        <Button
          label={t('help.guides.requestHelp')}
          onPress={() => router.navigate(getNewRequestHref(type))}
        />
      </ActionBar>
    </Screen>
  );
}
