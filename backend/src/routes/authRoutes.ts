import { logIn, logOut, refreshSession, registerUser } from '../controllers/auth.js'
import { confirmPasswordReset, requestPasswordReset } from '../controllers/passwords.js'
import {
  loginSchema,
  refreshSchema,
  registerSchema,
  resetConfirmSchema,
  resetRequestSchema,
  sessionSchema,
} from '../schemas/auth.js'
import { definePublicRoute, defineRoute, type Route } from './defineRoute.js'

export const authRoutes: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/auth/register',
    operationId: 'registerUser',
    summary: 'Create an account and a session',
    body: registerSchema,
    response: sessionSchema,
    status: 201,
    handle: (context, { body }) => registerUser(context, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/login',
    operationId: 'logIn',
    summary: 'Create a session',
    body: loginSchema,
    response: sessionSchema,
    handle: (context, { body }) => logIn(context, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/refresh',
    operationId: 'refreshSession',
    summary: 'Issue a new access token',
    body: refreshSchema,
    response: sessionSchema,
    handle: (context, { body }) => refreshSession(context, body.refreshToken),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'logOut',
    summary: 'End the current session',
    handle: logOut,
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/reset-request',
    operationId: 'requestPasswordReset',
    summary: 'Email a reset token, if the account exists',
    body: resetRequestSchema,
    handle: (context, { body }) => requestPasswordReset(context, body.email),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/reset-confirm',
    operationId: 'confirmPasswordReset',
    summary: 'Set a new password and end all sessions',
    body: resetConfirmSchema,
    handle: (context, { body }) => confirmPasswordReset(context, body),
  }),
]
