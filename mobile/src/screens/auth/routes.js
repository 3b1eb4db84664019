import { ForgotPasswordScreen } from "./ForgotPasswordScreen";
import { ProfileScreen } from "./ProfileScreen";
import { ResetLinkScreen } from "./ResetLinkScreen";
import { SignInScreen } from "./SignInScreen";
import { SignUpScreen } from "./SignUpScreen";
import { VerifyEmailScreen } from "./VerifyEmailScreen";
import { VerifyLinkScreen } from "./VerifyLinkScreen";

const mailedLink = { stages: ["signedOut", "locked", "unverified", "noOrganization", "member"], outlivesSession: true };

export default [
  { name: "SignIn", path: "sign-in", getComponent: () => SignInScreen, stages: ["signedOut"] },
  { name: "SignUp", path: "sign-up", getComponent: () => SignUpScreen, stages: ["signedOut"] },
  { name: "ForgotPassword", path: "forgot-password", getComponent: () => ForgotPasswordScreen, stages: ["signedOut"] },
  { name: "VerifyEmail", path: "verify-email", getComponent: () => VerifyEmailScreen, stages: ["unverified"] },
  { name: "VerifyLink", path: "verify", getComponent: () => VerifyLinkScreen, ...mailedLink },
  { name: "ResetLink", path: "reset", getComponent: () => ResetLinkScreen, ...mailedLink },
  {
    name: "Profile",
    path: "profile",
    getComponent: () => ProfileScreen,
    stages: ["noOrganization", "member"],
    menu: { icon: "user", label: "common.profile", order: 100 },
  },
];
