import { Text, type Props as TextProps } from './Text';

interface Props extends TextProps {
  title: string;
  message?: string;
}

/** A centred heading over a muted sentence. The other props are the heading's. */
export function Statement({ title, message, ...heading }: Props) {
  return (
    <>
      <Text variant="title" level={2} className="text-center" {...heading}>
        {title}
      </Text>
      {!!message && (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      )}
    </>
  );
}
