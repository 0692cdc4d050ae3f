import ApprovalsScreen from '../../screens/app/Approvals/ApprovalsScreen';
import NewOrderScreen from '../../screens/app/Approvals/editor/NewOrderScreen';
import OrderScreen from '../../screens/app/Approvals/OrderScreen';
import {RootStack} from '../RootStack';

export const approvalScreens = (
  <>
    <RootStack.Screen name="Approvals" component={ApprovalsScreen} />
    <RootStack.Screen name="PurchaseOrder" component={OrderScreen} />
    <RootStack.Screen name="NewPurchaseOrder" component={NewOrderScreen} />
  </>
);
