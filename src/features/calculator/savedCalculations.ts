import { v4 as generateUuid } from 'uuid';
import { z } from 'zod/v3';
import { useRecordSelector, useStoredRecord, type RecordDefinition } from '@/storage';

const savedCalculationSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  /** The device's date for which the figures were calculated. */
  calculationDate: z.string().date(),
  priceRub: z.number(),
  birthDate: z.string().date(),
  entryDate: z.string().date(),
  /** Null when the user asked for the best offer. */
  bankOfferId: z.nullable(z.string()),
  bankName: z.string(),
  ratePct: z.number(),
  schemeYear: z.number(),
  isSavingsEstimate: z.boolean(),
  savingsRub: z.number(),
  maxLoanRub: z.number(),
  loanRub: z.number(),
  termMonths: z.number(),
  monthlyRub: z.number(),
  ownFundsRub: z.number(),
  overpaymentRub: z.number(),
});

export type SavedCalculation = z.infer<typeof savedCalculationSchema>;

/** Everything that a result shows. It copies the offer's terms, so it outlives the offer. */
export type Calculation = Omit<SavedCalculation, 'id' | 'createdAt'>;

/** Newest first. */
export const savedCalculationsRecord: RecordDefinition<SavedCalculation[]> = {
  key: 'calculations',
  schema: z.array(savedCalculationSchema),
  defaultValue: [],
};

interface SavedCalculations {
  calculations: SavedCalculation[];
  saveCalculation: (calculation: Calculation) => void;
  deleteCalculation: (id: string) => void;
}

export function useSavedCalculations(): SavedCalculations {
  const [calculations, updateCalculations] = useStoredRecord(savedCalculationsRecord);
  return {
    calculations,
    saveCalculation: (calculation) => {
      const saved = { ...calculation, id: generateUuid(), createdAt: new Date().toISOString() };
      updateCalculations((current) => [saved, ...current]);
    },
    deleteCalculation: (id) =>
      updateCalculations((current) => current.filter((saved) => saved.id !== id)),
  };
}

export function useSavedCalculationCount(): number {
  return useRecordSelector(savedCalculationsRecord, (calculations) => calculations.length);
}

export function useSavedCalculation(id: string): SavedCalculation | undefined {
  return useRecordSelector(savedCalculationsRecord, (calculations) =>
    calculations.find((saved) => saved.id === id),
  );
}

export function isSavedCopy(saved: SavedCalculation, calculation: Calculation): boolean {
  const fieldNames = Object.keys(calculation) as (keyof Calculation)[];
  return fieldNames.every((fieldName) => saved[fieldName] === calculation[fieldName]);
}
