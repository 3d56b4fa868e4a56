import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { useSubmitGenJob } from '@/components/genJobs/useSubmitGenJob';
import { OcPicker } from '@/components/ocs/OcPicker';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SupportSheet } from '@/components/SupportCard';
import { hasErrorCode } from '@/integrations/apiResult';
import { useGetGenQuotaQuery, useListGenJobsInfiniteQuery } from '@/services/genJobs';
import { flattenPages } from '@/services/pagination';
import type { GenJobSettings } from '@/utils/genJobs';

import { GenerateFooter } from './components/GenerateFooter';
import { PromptField } from './components/PromptField';
import { QuotaButton } from './components/QuotaButton';
import { RecentJobs } from './components/RecentJobs';
import { StylePicker } from './components/StylePicker';
import { GEN_JOB_KINDS, generateFormSchema, parseGenerateParams } from './generateFormSchema';
import { useSubmissionError } from './useSubmissionError';

export function GenerateScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const defaultValues = parseGenerateParams(useLocalSearchParams());
  const { control, handleSubmit, getValues, setValue, reset, formState } = useForm({
    resolver: zodResolver(generateFormSchema),
    defaultValues,
  });
  const [kind, ocId, style, imageCount] = useWatch({ control, name: ['kind', 'ocId', 'style', 'resultCount'] });
  const resultCount = kind === 'video' ? 1 : imageCount;
  const { allowNavigation } = useDiscardConfirmation(Boolean(formState.dirtyFields.prompt));
  const quota = useGetGenQuotaQuery().data;
  const { submitGenJob, isSubmitting } = useSubmitGenJob();
  const jobs = flattenPages(useListGenJobsInfiniteQuery({}).data);
  const [submissionError, setSubmissionError] = useSubmissionError(jobs);
  const needsSupport = hasErrorCode(submissionError, 'self_harm_support');
  const clearSubmissionError = () => setSubmissionError(null);
  const [submittedJobId, setSubmittedJobId] = useState<string>();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  // The effect runs after the row of the new job has rendered.
  useEffect(() => {
    if (submittedJobId) scrollViewRef.current?.scrollToEnd();
  }, [submittedJobId]);

  useEffect(() => {
    if (hasErrorCode(submissionError, 'active_job_limit')) scrollViewRef.current?.scrollToEnd();
  }, [submissionError]);

  async function submitValues(values: GenJobSettings): Promise<void> {
    // A job for another OC does not belong in the chat that opened this screen.
    const source = values.ocId === defaultValues.ocId ? values.source : 'standalone';
    const job = await submitGenJob({ ...values, source, resultCount });
    if (!job) return;
    setSubmittedJobId(job.id);
    // A prompt that was edited during the request is still unsubmitted.
    if (getValues('prompt').trim() !== values.prompt) return;
    reset(getValues());
    if (job.source === 'chat' && navigation.isFocused()) {
      allowNavigation();
      router.dismissTo(`/oc/${job.ocId}/chat`);
    }
  }

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    clearSubmissionError();
    await handleSubmit(submitValues)().catch(setSubmissionError);
  }

  return (
    <Screen>
      <ScreenHeader title={t('generation.form.title')} actions={quota && <QuotaButton quota={quota} kind={kind} />} />
      <ScreenScrollView
        ref={scrollViewRef}
        contentClassName="gap-4 px-4 pt-1"
        footer={
          <GenerateFooter
            kind={kind}
            resultCount={resultCount}
            allowance={quota?.[kind]}
            error={needsSupport ? null : submissionError}
            isSubmitting={isSubmitting}
            onResultCountChange={(count) => setValue('resultCount', count)}
            onSubmit={submitForm}
          />
        }
      >
        <SegmentedControl
          accessibilityLabel={t('generation.form.kind')}
          options={GEN_JOB_KINDS.map((value) => ({ value, label: t(`generation.kinds.${value}`) }))}
          value={kind}
          onChange={(value) => setValue('kind', value)}
        />
        <OcPicker
          label={t('generation.form.character')}
          selectedOcId={ocId}
          onChange={(oc) => setValue('ocId', oc?.id ?? null)}
          isOptional
        />
        <PromptField control={control} kind={kind} />
        <StylePicker value={style} onChange={(value) => setValue('style', value)} />
        <RecentJobs jobs={jobs} />
      </ScreenScrollView>
      <SupportSheet isOpen={needsSupport} onClose={clearSubmissionError} />
    </Screen>
  );
}
