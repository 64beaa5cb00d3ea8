import { findProduct } from '@pouch/core/entries/frozen-fields';
import { productLabel } from '@pouch/shared/products/label';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Row } from '~/components/layout/stack';
import { Button } from '~/components/ui/button';
import { Chip } from '~/components/ui/chip';
import { Sheet } from '~/components/ui/sheet';
import { Text } from '~/components/ui/text';
import { Touchable } from '~/components/ui/touchable';
import { useAccount, useMe } from '~/hooks/use-account';
import { useProfileChange } from '~/hooks/use-profile-change';
import { quickLog } from '../entries/entry-actions';
import { openEntrySheet } from '../entries/entry-sheet';
import { ProductChooser } from '../products/product-chooser';

const OPTIONS = 'Choose product, strength and time';

function openOptions() {
  void impactAsync(ImpactFeedbackStyle.Medium);
  openEntrySheet();
}

function DefaultProduct() {
  const { profile, change } = useProfileChange();
  const product = findProduct(useMe(), profile.defaultProductId);
  const [isChoosing, setChoosing] = useState(false);
  const label = product ? productLabel(product) : 'Choose a product';
  return (
    <>
      <Chip
        label={label}
        aria-label={`Default product: ${label}`}
        icon={ChevronDown}
        onPress={() => setChoosing(true)}
      />
      <Sheet tall open={isChoosing} title="Default product" onClose={() => setChoosing(false)}>
        <ProductChooser
          selectedId={product?.id ?? null}
          onChoose={(chosen) => {
            setChoosing(false);
            change({ defaultProductId: chosen?.id ?? null });
          }}
        />
      </Sheet>
    </>
  );
}

export function LogControls() {
  const account = useAccount();
  return (
    <>
      <Row justify="between">
        <DefaultProduct />
        <Touchable
          aria-label={OPTIONS}
          onPress={openOptions}
          className="grow basis-20 shrink-0 justify-center"
        >
          <Text
            variant="caption"
            weight="regular"
            tone="muted"
            align="right"
            maxFontSizeMultiplier={1.3}
          >
            Hold for options
          </Text>
        </Touchable>
      </Row>
      <Button
        size="large"
        icon={Plus}
        label="Log pouch"
        onPress={() => void quickLog(account)}
        onLongPress={openOptions}
        accessibilityActions={[{ name: 'longpress', label: OPTIONS }]}
        onAccessibilityAction={openOptions}
      />
    </>
  );
}
