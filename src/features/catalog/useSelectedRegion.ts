import { z } from 'zod/v3';
import { useProfile } from '@/features/profile';
import { useStoredRecord, type RecordDefinition } from '@/storage';

/** The selected region, with the region that the profile held at the time. */
const selectionSchema = z.object({
  code: z.nullable(z.string()),
  profileCode: z.nullable(z.string()),
});

export const selectedRegionRecord: RecordDefinition<z.infer<typeof selectionSchema>> = {
  key: 'catalogRegion',
  schema: selectionSchema,
  defaultValue: { code: null, profileCode: null },
};

/** The region filter. It survives a relaunch and follows a change to the profile's region. */
export function useSelectedRegion(): [string | null, (code: string | null) => void] {
  const profileCode = useProfile().profile.regionCode;
  const [selection, updateSelection] = useStoredRecord(selectedRegionRecord);
  return [
    selection.profileCode === profileCode ? selection.code : profileCode,
    (code) => updateSelection(() => ({ code, profileCode })),
  ];
}
