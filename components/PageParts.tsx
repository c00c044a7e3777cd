import type { ReactNode } from 'react';
import type { Page } from '../constants/notices';
import { colors } from '../constants/theme';
import { AppText } from './AppText';
import { Section } from './Section';

export function PageParts({ parts }: Pick<Page, 'parts'>): ReactNode {
  return parts.map(({ heading, text }) => (
    <Section key={heading} icon="bookmark" color={colors.insights} title={heading}>
      <AppText>{text}</AppText>
    </Section>
  ));
}
