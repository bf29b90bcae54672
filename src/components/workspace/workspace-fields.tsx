import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { getTimeZoneCity } from '@yonkoma/domain/time/time-zone';
import {
  type CreateWorkspaceInput,
  createWorkspaceInputSchema,
} from '@yonkoma/domain/workspaces/schemas';
import { useController, useForm } from 'react-hook-form';

import { FormError } from '@/components/accounts/form-error';
import { LanguageSheet } from '@/components/appearance/language-sheet';
import { FormTextField, Row, Section, useSheet } from '@/components/ui';
import { LANGUAGES } from '@/i18n/languages';

import { TimeZoneSheet } from './time-zone-sheet';

export function useWorkspaceForm(defaultValues: CreateWorkspaceInput) {
  return useForm({ resolver: zodResolver(createWorkspaceInputSchema), defaultValues });
}

interface WorkspaceFieldsProps {
  control: ReturnType<typeof useWorkspaceForm>['control'];
  errorMessage: string | undefined;
}

export function WorkspaceFields({ control, errorMessage }: WorkspaceFieldsProps) {
  const { t } = useLingui();
  const { field: locale } = useController({ control, name: 'defaultLocale' });
  const { field: timeZone } = useController({ control, name: 'timeZone' });
  const languageSheet = useSheet();
  const timeZoneSheet = useSheet();
  return (
    <>
      <Section isPadded>
        <FormTextField
          control={control}
          name="name"
          label={t`Workspace name`}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <FormError message={errorMessage} />
      </Section>
      <Section>
        <Row
          title={t`Default language`}
          subtitle={t`For invites and guest reviews`}
          icon="language-outline"
          value={LANGUAGES[locale.value].nativeName}
          onPress={languageSheet.open}
        />
        <Row
          title={t`Time zone`}
          subtitle={t`For the calendar and scheduling`}
          icon="globe-outline"
          value={getTimeZoneCity(timeZone.value)}
          onPress={timeZoneSheet.open}
        />
      </Section>
      <LanguageSheet
        value={locale.value}
        onChange={locale.onChange}
        {...languageSheet.sheetProps}
      />
      <TimeZoneSheet
        value={timeZone.value}
        onChange={timeZone.onChange}
        {...timeZoneSheet.sheetProps}
      />
    </>
  );
}
