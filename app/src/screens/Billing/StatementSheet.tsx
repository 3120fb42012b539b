import type { TermStatement } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureStrip, IconRow, RowGroup, Sheet, toast, Txt } from '../../components/common';
import { QueryView } from '../../components/data';
import { ApiError } from '../../data/api';
import { fetchStatementCsv, useStatement } from '../../data/credits';
import { useStudio } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import { printHtml } from '../../services/printing';
import { shareFile } from '../../services/sharing';
import { formatCost } from '../../utils/credits';
import { dotted, formatDateRange } from '../../utils/format';
import { statementHtml } from './statementHtml';

interface Props {
  statement: TermStatement;
  onClose: () => void;
}

export function StatementSheet({ statement, onClose }: Props): ReactElement {
  const { term_id, name, start_date, end_date } = statement;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const studio = useStudio();
  const whole = useStatement(term_id);

  function explain(error: unknown): void {
    toast({ message: error instanceof ApiError ? error.message : t('billing.statement.failed') });
  }

  async function exportCsv(): Promise<void> {
    const content = await fetchStatementCsv(term_id);
    await shareFile({ name: `credits-${name}.csv`, mimeType: 'text/csv', content });
  }

  return (
    <Sheet title={t('billing.statement.title', { term: name })} onClose={onClose}>
      <QueryView read={whole}>
        {(loaded) => (
          <>
            <FigureStrip
              figures={[
                { label: t('billing.statement.chargedLabel'), value: loaded.charged },
                { label: t('billing.statement.refundedLabel'), value: loaded.refunded },
                { label: t('billing.statement.netLabel'), value: loaded.net },
              ]}
            />
            <Txt variant="detail" tone="secondary">
              {dotted(formatDateRange(start_date, end_date), formatCost(loaded.net))}
            </Txt>
            <RowGroup>
              <IconRow
                glyph="print"
                label={t('billing.statement.print')}
                onPress={() => void printHtml(statementHtml(loaded, studio)).catch(explain)}
              />
              <IconRow
                glyph="download"
                label={t('billing.statement.export')}
                onPress={() => void exportCsv().catch(explain)}
              />
              <IconRow
                glyph="calendar"
                label={t('billing.statement.open')}
                onPress={() => navigation.navigate('Term', { termId: term_id })}
              />
            </RowGroup>
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
