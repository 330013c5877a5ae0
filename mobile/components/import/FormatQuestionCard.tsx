import type { ReactNode } from 'react';
import type { FormatQuestion } from '../../lib/import/importTypes';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SelectableRow } from '../ui/SelectableRow';

interface FormatQuestionCardProps {
  question: FormatQuestion;
  answer: string | undefined;
  onAnswer(answer: string): void;
}

export function FormatQuestionCard({ question, answer, onAnswer }: FormatQuestionCardProps): ReactNode {
  return (
    <RowGroup>
      <Row
        leading={<IconTile icon="help" color="warning" />}
        title={question.text}
        subtitle="Your answer applies to the whole column."
        maxLineCount={0}
      />
      {Object.entries(question.answers).map(([value, label]) => (
        <SelectableRow
          key={value}
          role="radio"
          title={label}
          isSelected={value === answer}
          onPress={() => onAnswer(value)}
        />
      ))}
    </RowGroup>
  );
}
