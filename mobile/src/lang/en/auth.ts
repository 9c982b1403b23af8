export const auth = {
  tagline: 'Every step and every deadline, from offer to keys.',
  fields: {
    email: 'Email',
    emailRequired: 'Enter your email address',
    emailInvalid: 'Enter an email address like name@example.com',
    password: 'Password',
    passwordRequired: 'Enter your password',
    newPassword: 'New password',
    newPasswordRequired: 'Choose a password',
    newPasswordHint: 'At least %{limit} characters. A few unrelated words work well.',
    name: 'Your name',
    nameRequired: 'Enter your name',
    nameHint: 'The other people in your settlements see this.',
  },
  signIn: {
    title: 'Sign in',
    submit: 'Sign in',
    forgotPassword: 'Forgot password?',
    register: 'Create an account',
  },
}
