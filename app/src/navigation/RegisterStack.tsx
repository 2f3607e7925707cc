import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { RegisterScreen } from '@/screens/register/RegisterScreen';
import { NavigationRoot } from './NavigationRoot';

const Stack = createNativeStackNavigator<{ Register: undefined }>();

export function RegisterStack() {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Register" component={RegisterScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
