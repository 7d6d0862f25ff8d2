export { SignIn as SignInScreen } from '@/components/account/SignIn';
