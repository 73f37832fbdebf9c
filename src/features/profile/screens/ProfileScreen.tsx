import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/lib/useToday';
import {
  ActionBar,
  Button,
  ConfirmedAction,
  ConfirmSheet,
  FormBody,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  SectionTitle,
  StackHeader,
  useGoBack,
  useToast,
} from '@/ui';
import { ContactFields } from '../components/ContactFields';
import { NumberFields } from '../components/NumberFields';
import { SchemeFields } from '../components/SchemeFields';
import {
  createProfileFormSchema,
  getProfileFormValues,
  type ProfileFormValues,
} from '../profileForm';
import type { Profile } from '../profileRecord';
import { useDeleteProfile } from '../useDeleteProfile';
import { useLeaveConfirmation } from '../useLeaveConfirmation';
import { useProfile } from '../useProfile';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack('/more');
  const showToast = useToast();
  const today = useToday();
  const { profile, updateProfile } = useProfile();
  const deleteProfile = useDeleteProfile();

  const { control, handleSubmit, formState } = useForm<ProfileFormValues, unknown, Profile>({
    defaultValues: getProfileFormValues(profile),
    mode: 'onTouched',
    resolver: (values, context, options) =>
      zodResolver(createProfileFormSchema(values, profile, today))(values, context, options),
  });
  const leaveConfirmation = useLeaveConfirmation(formState.isDirty);

  function saveProfile(editedProfile: Profile): void {
    updateProfile(editedProfile);
    showToast(t('profile.saved'));
    leaveConfirmation.allowLeaving();
    goBack();
  }

  function confirmDeletion(): void {
    deleteProfile();
    showToast(t('profile.deletion.done'));
    leaveConfirmation.allowLeaving();
    // A reset also drops the route parameters, which hold the user's price and budget.
    navigation.dispatch(
      CommonActions.reset({ routes: [{ name: '(tabs)', state: { routes: [{ name: 'more' }] } }] }),
    );
  }

  return (
    <Screen>
      <StackHeader title={t('profile.title')} fallbackHref="/more" />
      <FormBody>
        <Notice icon="lock-closed" message={t('profile.privacyNote')} />
        <SectionTitle title={t('profile.sections.contact')} />
        <ContactFields control={control} />
        <SectionTitle title={t('profile.sections.scheme')} />
        <SchemeFields control={control} />
        <SectionTitle title={t('profile.sections.numbers')} />
        <NumberFields control={control} />
        <ConfirmedAction
          title={t('profile.deletion.title')}
          message={t('profile.deletion.message')}
          confirmLabel={t('profile.deletion.confirm')}
          onConfirm={confirmDeletion}
        >
          {(openSheet) => (
            <ListGroup>
              <ListRow
                destructive
                icon="trash-outline"
                title={t('profile.deletion.action')}
                onPress={openSheet}
              />
            </ListGroup>
          )}
        </ConfirmedAction>
      </FormBody>
      <ActionBar>
        <Button label={t('profile.save')} onPress={handleSubmit(saveProfile)} />
      </ActionBar>
      <ConfirmSheet
        visible={leaveConfirmation.isPending}
        title={t('profile.unsaved.title')}
        message={t('profile.unsaved.message')}
        confirmLabel={t('profile.unsaved.confirm')}
        onConfirm={leaveConfirmation.confirmLeaving}
        onClose={leaveConfirmation.cancelLeaving}
      />
    </Screen>
  );
}
