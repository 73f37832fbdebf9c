import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { v4 as generateUuid } from 'uuid';
import { profileRecord } from '@/features/profile';
import { useUserStore, type UserStore } from '@/storage';
import { RequestForm } from '../components/form/RequestForm';
import { parseRequestType } from '../requestRules';
import { getRequestHref } from '../routes';
import { findItem } from '../store/listRecords';
import { requestDraftsRecord, type RequestDraft } from '../store/records';

type FormParams = Partial<Record<'type' | 'propertyId' | 'draftId', string>>;

export function RequestFormScreen(): ReactNode {
  const params = useLocalSearchParams<FormParams>();
  const store = useUserStore();
  const [initialDraft] = useState(
    () =>
      findItem(store, requestDraftsRecord, params.draftId) ?? resumeOrCreateDraft(store, params),
  );

  if (initialDraft.isQueued) return <Redirect href={getRequestHref(initialDraft.id)} />;
  return <RequestForm initialDraft={initialDraft} />;
}

/** Returns the half-written draft of the same type and property, or else a new one. */
function resumeOrCreateDraft(store: UserStore, params: FormParams): RequestDraft {
  const newDraft = createDraft(store, params);
  const unfinishedDraft = store
    .readRecord(requestDraftsRecord)
    .filter(({ isQueued }) => !isQueued)
    .find(({ type, propertyId }) => type === newDraft.type && propertyId === newDraft.propertyId);
  return unfinishedDraft ?? newDraft;
}

/** Takes the name and the phone from the profile, or else from the newest draft. */
function createDraft(store: UserStore, { type, propertyId }: FormParams): RequestDraft {
  const profile = store.readRecord(profileRecord);
  const newestDraft = store.readRecord(requestDraftsRecord).at(-1);
  return {
    id: generateUuid(),
    type: parseRequestType(type) ?? (profile.isRepeatBuyer ? 'repeat' : 'mortgage'),
    name: profile.name || newestDraft?.name || '',
    phone: profile.phone || newestDraft?.phone || '',
    text: '',
    // A link that repeats the parameter gives an array.
    propertyId: propertyId ? String(propertyId) : null,
    updatedAt: new Date().toISOString(),
    isQueued: false,
    refusal: null,
  };
}
