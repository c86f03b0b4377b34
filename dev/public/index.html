<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1"
        />
        <title>%WEB_TITLE%</title>
        <style>
            html {
                color-scheme: light dark;
                background: light-dark(#f4f6f9, #111111);
            }
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
                overflow: hidden;
            }
            #root {
                display: flex;
            }
        </style>
        <script>
            // Before the first paint, so that the page never starts in the wrong theme.
            document.documentElement.style.colorScheme = JSON.parse(localStorage.getItem('morrowpost-phone'))?.colorScheme ?? '';
        </script>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
