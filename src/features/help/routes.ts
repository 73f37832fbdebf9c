import type { Href } from 'expo-router';
import type { RequestType } from './requestRules';

export const HELP_HREF = '/help';

export function getNewRequestHref(type: RequestType | undefined): Href {
  return { pathname: '/help-requests/new', params: { type } };
}

export function getDraftHref(draftId: string): Href {
  return { pathname: '/help-requests/new', params: { draftId } };
}

export function getRequestHref(id: string): Href {
  return { pathname: '/help-requests/[id]', params: { id } };
}
