import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { useSubmitGenJob } from '@/components/genJobs/useSubmitGenJob';
import { OcPicker } from '@/components/ocs/OcPicker';
import { Sheet } from '@/components/overlays/Sheet';
import { useToast } from '@/components/overlays/useToast';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SupportCard } from '@/components/SupportCard';
import { hasErrorCode } from '@/integrations/apiResult';
import { useGetGenQuotaQuery } from '@/services/genJobs';
import type { GenJobSettings } from '@/utils/genJobs';
import { navigateBack } from '@/utils/navigation';

import { GenerateFooter } from './components/GenerateFooter';
import { PromptField } from './components/PromptField';
import { QuotaButton } from './components/QuotaButton';
import { RecentJobs } from './components/RecentJobs';
import { StylePicker } from './components/StylePicker';
import { GEN_JOB_KINDS, generateFormSchema, parseGenerateParams } from './generateFormSchema';

export function GenerateScreen() {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const defaultValues = parseGenerateParams(useLocalSearchParams());
  const { control, handleSubmit, setValue, reset, formState } = useForm({
    resolver: zodResolver(generateFormSchema),
    defaultValues,
  });
  const [kind, ocId, style, imageCount] = useWatch({ control, name: ['kind', 'ocId', 'style', 'resultCount'] });
  const resultCount = kind === 'video' ? 1 : imageCount;
  const { allowNavigation } = useDiscardConfirmation(Boolean(formState.dirtyFields.prompt));
  const quota = useGetGenQuotaQuery().data;
  const { submitGenJob, isSubmitting } = useSubmitGenJob();
  const [submissionError, setSubmissionError] = useState<unknown>(null);
  const needsSupport = hasErrorCode(submissionError, 'self_harm_support');
  const clearSubmissionError = () => setSubmissionError(null);
  const [submittedJobId, setSubmittedJobId] = useState<string>();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  // The effect runs after the row of the new job has rendered.
  useEffect(() => {
    if (submittedJobId) scrollViewRef.current?.scrollToEnd();
  }, [submittedJobId]);

  async function submitValues(values: GenJobSettings): Promise<void> {
    // A job for another OC does not belong in the chat that opened this screen.
    const source = values.ocId === defaultValues.ocId ? values.source : 'standalone';
    const job = await submitGenJob({ ...values, source, resultCount });
    if (job?.source === 'chat') {
      allowNavigation();
      navigateBack();
    } else if (job) {
      reset(values);
      setSubmittedJobId(job.id);
    }
  }

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    clearSubmissionError();
    try {
      await handleSubmit(submitValues)();
    } catch (error) {
      if (!hasErrorCode(error, 'active_job_limit')) return setSubmissionError(error);
      // This limit ends by itself, so its message does not stay on the screen.
      showErrorToast(error);
      scrollViewRef.current?.scrollToEnd();
    }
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
        <RecentJobs />
      </ScreenScrollView>
      <Sheet isOpen={needsSupport} onClose={clearSubmissionError}>
        <SupportCard onDismiss={clearSubmissionError} />
      </Sheet>
    </Screen>
  );
}
