import type {ReactElement} from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import type {RootScreenProps} from '../../../types/navigation';
import OrderDetail from './OrderDetail';

export default function OrderScreen({navigation, route}: RootScreenProps<'PurchaseOrder'>): ReactElement {
  return (
    <ScreenLayout isNarrow title="Purchase order">
      <OrderDetail orderId={route.params.orderId} onClose={navigation.goBack} />
    </ScreenLayout>
  );
}
