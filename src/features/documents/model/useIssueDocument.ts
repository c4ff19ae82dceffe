import {yupResolver} from '@hookform/resolvers/yup';
import {routes, type NewDocument} from '@vanside/contract';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useConfirm} from '@/components/ui/confirm';
import {useToast} from '@/components/ui/toast';
import {useWrite} from '@/shared/api';
import {useFormDraft} from '@/shared/auth/useFormDraft';
import {useToday} from '@/shared/lib';
import {useNavigate, type ScreenParams} from '@/shared/navigation';
import {buildIssueFormSchema} from './issueFormSchema';
import {DOCUMENT_TEMPLATES, getPlaceholderMessage, type DocumentTemplate} from './templates';

export function useIssueDocument({
  driverId,
  kind = 'WriteUp',
  body = '',
}: ScreenParams['IssueDocument']) {
  const today = useToday();
  const {replace} = useNavigate();
  const confirm = useConfirm();
  const showToast = useToast();
  const [preview, setPreview] = useState<NewDocument>();

  const form = useForm({
    resolver: yupResolver(buildIssueFormSchema(today)),
    defaultValues: {driverId, kind, body, goals: '', dueDate: null},
  });
  const {control} = form;
  // One draft for each set of params, so that an unrelated draft never replaces prefilled values.
  const {clientId, clearDraft} = useFormDraft(form, ['document', driverId, kind, body].join('/'));
  const isPlan = useWatch({control, name: 'kind'}) === 'CorrectiveAction';
  const bodyHint = getPlaceholderMessage(useWatch({control, name: 'body'}));

  const mutation = useWrite(routes.issueDocument, {
    action: 'Issuing a document',
    onSuccess({driverName}) {
      clearDraft();
      showToast(`Issued to ${driverName}`);
    },
  });

  function hasCustomText(field: 'body' | 'goals') {
    const value = form.getValues(field);
    return !!value && !DOCUMENT_TEMPLATES.some(template => template[field] === value);
  }

  async function applyTemplate(template: DocumentTemplate) {
    if (hasCustomText('body')) {
      const isConfirmed = await confirm({
        title: 'Replace your text?',
        message: 'The starting text will take the place of what you wrote.',
        confirmLabel: 'Replace',
        danger: true,
      });
      if (!isConfirmed) return;
    }
    form.setValue('body', template.body);
    if (!hasCustomText('goals')) form.setValue('goals', template.goals);
    form.clearErrors(['body', 'goals']);
  }

  function issueDocument(document: NewDocument) {
    mutation.mutate(
      {body: {...document, clientId}},
      {onSuccess: ({id}) => replace('Document', {id})},
    );
  }

  function closePreview() {
    setPreview(undefined);
    if (mutation.isError) mutation.reset();
  }

  return {
    control,
    today,
    isPlan,
    bodyHint,
    applyTemplate,
    preview,
    openPreview: form.handleSubmit(values => setPreview(values)),
    closePreview,
    issueDocument,
    isIssuing: mutation.isPending,
    errorMessage: mutation.error?.message,
  };
}
