import type {ReactElement} from 'react';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import FormSkeleton from '../../../../components/skeleton/FormSkeleton';
import QueryView from '../../../../components/states/QueryView';
import {useCurrencies, usePurchaseOrders} from '../../../../hooks/queries/purchaseOrders';
import type {RootScreenProps} from '../../../../types/navigation';
import OrderForm from './OrderForm';

export default function NewOrderScreen({navigation}: RootScreenProps<'NewPurchaseOrder'>): ReactElement {
  const currenciesQuery = useCurrencies();
  const {data: ownOrders, isLoading, isFetched} = usePurchaseOrders('requested');
  // A failed query is loading again during each refetch, which must not unmount the form.
  const isAwaitingOrders = isLoading && !isFetched;
  return (
    <ScreenLayout title="New purchase order">
      <QueryView
        skeleton={<FormSkeleton />}
        query={{...currenciesQuery, data: isAwaitingOrders ? undefined : currenciesQuery.data}}>
        {currencies => (
          <OrderForm
            currencies={currencies}
            initialCurrencyCode={ownOrders?.[0]?.currency}
            onCreated={() => navigation.popTo('Approvals', {view: 'requested'})}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
