import { ForgotPasswordScreen } from "./ForgotPasswordScreen";
import { ProfileScreen } from "./ProfileScreen";
import { ResetLinkScreen } from "./ResetLinkScreen";
import { SignInScreen } from "./SignInScreen";
import { SignUpScreen } from "./SignUpScreen";
import { VerifyEmailScreen } from "./VerifyEmailScreen";
import { VerifyLinkScreen } from "./VerifyLinkScreen";

const mailedLink = { stages: ["signedOut", "locked", "unverified", "noOrganization", "member"], outlivesSession: true };

export default [
  { name: "SignIn", path: "sign-in", component: SignInScreen, stages: ["signedOut"] },
  { name: "SignUp", path: "sign-up", component: SignUpScreen, stages: ["signedOut"] },
  { name: "ForgotPassword", path: "forgot-password", component: ForgotPasswordScreen, stages: ["signedOut"] },
  { name: "VerifyEmail", path: "verify-email", component: VerifyEmailScreen, stages: ["unverified"] },
  { name: "VerifyLink", path: "verify", component: VerifyLinkScreen, ...mailedLink },
  { name: "ResetLink", path: "reset", component: ResetLinkScreen, ...mailedLink },
  {
    name: "Profile",
    path: "profile",
    component: ProfileScreen,
    stages: ["noOrganization", "member"],
    menu: { icon: "user", label: "common.profile", order: 100 },
  },
];
