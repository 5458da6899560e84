import { zodResolver } from '@hookform/resolvers/zod';
import { noteTextsSchema, type NoteTexts } from '@luffline/protocol';
import { useForm, type UseFormReturn } from 'react-hook-form';

export function useNotesForm(texts: NoteTexts): UseFormReturn<NoteTexts> {
  return useForm({ resolver: zodResolver(noteTextsSchema), defaultValues: texts });
}
