import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { AppText } from '../components/AppText';
import { ChildScreen } from '../components/ChildScreen';
import { Chip, ChipRow } from '../components/Chips';
import { Failure } from '../components/Failure';
import { ManyChoicesField } from '../components/fields/ChoiceFields';
import { fillIn } from '../components/fields/fillIn';
import { FormBody } from '../components/fields/FormBody';
import { DateField } from '../components/fields/TimeFields';
import { Section } from '../components/Section';
import { FEATURES } from '../constants/features';
import { colors } from '../constants/theme';
import { useLocale, useToday } from '../hooks/useAppState';
import { useServices } from '../hooks/useServices';
import type { Child } from '../lib/children/child';
import { ENTRY_TYPES } from '../lib/entries/entry';
import { TYPE_NAMES } from '../lib/entries/entryWords';
import { TREND_LENGTHS } from '../lib/insights/trend';
import { loadReport } from '../lib/report/reportDb';
import { reportDocument } from '../lib/report/reportDocument';
import { reportRequestSchema, type ReportRequest } from '../lib/report/reportRequest';
import { lastDays } from '../lib/time/dates';

export function ExportScreen(): ReactNode {
  return (
    <ChildScreen title={FEATURES.Export.title}>
      {(child) => <ExportForm child={child} />}
    </ChildScreen>
  );
}

function ExportForm({ child }: { child: Child }): ReactNode {
  const { database, pdf } = useServices();
  const today = useToday();
  const locale = useLocale();
  const form = useForm({
    defaultValues: { ...lastDays(30, today), sections: [...ENTRY_TYPES] },
    resolver: zodResolver(reportRequestSchema(today)),
  });

  async function share(request: ReportRequest): Promise<void> {
    await pdf.share(reportDocument(await loadReport(database, request, { child, today, locale })));
  }

  return (
    <FormBody
      form={form}
      submitLabel={`Create PDF for ${child.name}`}
      busyLabel="Building the PDF…"
      onSubmit={share}
      explainFailure={() => <Failure message="Couldn't make the PDF, try again" />}
    >
      <Section icon="calendar" color={colors.insights} title="Dates" aside="Up to a year">
        <ChipRow>
          {TREND_LENGTHS.map((days) => (
            <Chip
              key={days}
              label={`${days} days`}
              spokenLabel={`Last ${days} days`}
              onPress={() => fillIn(form, lastDays(days, today))}
            />
          ))}
        </ChipRow>
        <DateField name="from" label="First day" />
        <DateField name="to" label="Last day" affects={['from']} />
      </Section>
      <Section icon="list" color={colors.insights} title="Sections">
        <ManyChoicesField
          name="sections"
          label="Include"
          choices={ENTRY_TYPES}
          labelOf={(type) => TYPE_NAMES[type].many}
        />
        <AppText variant="quiet">
          Page 1 is a summary that stands alone. The entries follow with your notes, and no photos.
          The PDF is made on this phone and deleted after sharing.
        </AppText>
      </Section>
    </FormBody>
  );
}
