"""Who may see which row. A row that the user may not see raises the same 404 as a missing one."""
