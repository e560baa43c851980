import { StyleSheet } from 'react-native';
import { CharacterCounter } from './CharacterCounter';
import { ErrorText } from './ErrorText';
import { Column, Row } from './Layout';
import { TextBox, type TextBoxProps } from './TextBox';
import { Typography } from './Typography';

export interface LabeledTextBoxProps extends TextBoxProps {
  characterLimit?: number;
  hint?: string;
  errorMessage?: string;
}

export function LabeledTextBox({
  characterLimit,
  hint,
  errorMessage,
  ...boxProps
}: LabeledTextBoxProps) {
  return (
    <Column gap={6}>
      <Row>
        <Column fill>
          <Typography variant="label">{boxProps.label}</Typography>
        </Column>
        {characterLimit !== undefined && (
          <CharacterCounter
            text={boxProps.value ?? ''}
            characterLimit={characterLimit}
          />
        )}
      </Row>
      <TextBox
        hasError={errorMessage !== undefined}
        style={boxProps.multiline && styles.textArea}
        {...boxProps}
      />
      <ErrorText message={errorMessage} />
      {hint ? <Typography variant="caption">{hint}</Typography> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  textArea: { minHeight: 132 },
});
