import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import DomainScreen from '../screens/auth/DomainScreen';
import MfaCodeScreen from '../screens/auth/MfaCodeScreen';
import NewPasswordScreen from '../screens/auth/NewPasswordScreen';
import PasswordResetRequestScreen from '../screens/auth/PasswordResetRequestScreen';
import PasswordScreen from '../screens/auth/PasswordScreen';
import SsoScreen from '../screens/auth/SsoScreen';
import type {AuthStackParams} from '../types/navigation/auth';
import ThemedNavigationContainer from './ThemedNavigationContainer';

const AuthStack = createNativeStackNavigator<AuthStackParams>();

interface AuthNavigatorProps {
  /** Gives the first screen a back button. */
  onCancel?: () => void;
}

export default function AuthNavigator({onCancel}: AuthNavigatorProps): ReactElement {
  return (
    <ThemedNavigationContainer>
      <AuthStack.Navigator screenOptions={{headerShown: false}}>
        <AuthStack.Screen name="Domain">
          {screenProps => <DomainScreen {...screenProps} onBack={onCancel} />}
        </AuthStack.Screen>
        <AuthStack.Screen name="Sso" component={SsoScreen} />
        <AuthStack.Screen name="Password" component={PasswordScreen} />
        <AuthStack.Screen name="PasswordResetRequest" component={PasswordResetRequestScreen} />
        <AuthStack.Screen name="NewPassword" component={NewPasswordScreen} />
        <AuthStack.Screen name="MfaCode" component={MfaCodeScreen} />
      </AuthStack.Navigator>
    </ThemedNavigationContainer>
  );
}
