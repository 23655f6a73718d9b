import * as z from "zod";

// The web app's content policy forbids the generated code that Zod would try. Set before any schema is made.
z.config({ jitless: true });
