import { createMMKV } from 'react-native-mmkv';
import { UserStore } from '@/storage/UserStore';
import { buildHelpRequest } from '../../../../dev/fakeServer/helpBuilders';
import { sentRequestsRecord } from '../store/records';
import { saveSentRequest } from '../store/sentRequests';
import { refreshSentRequests } from './requestCalls';

test('a list that was read before a concurrent submit does not remove the new request', async () => {
  const store = new UserStore(createMMKV());
  const request = buildHelpRequest({ number: 1001 });
  const api = {
    GET: jest
      .fn()
      .mockResolvedValueOnce({ data: [] })
      .mockResolvedValueOnce({ data: [request] }),
  };

  const refresh = refreshSentRequests({ api, store });
  saveSentRequest(store, request);
  await refresh;

  expect(store.readRecord(sentRequestsRecord)).toMatchObject([{ number: 1001 }]);
});
