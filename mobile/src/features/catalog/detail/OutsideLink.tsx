import { Button, useOutside, type IconName } from '@/components/ui';

export function OutsideLink({
  address,
  ...button
}: {
  address: string;
  icon: IconName;
  label: string;
}) {
  const { open, notice } = useOutside();
  return (
    <>
      <Button small role="link" variant="soft" onPress={() => open(address)} {...button} />
      {notice}
    </>
  );
}
