<resources>
    <string name="app_name">Kitproof</string>
    <string name="logo_path" translatable="false">M34.5,33V28a6.5,6.5 0 0 1 6.5,-6.5h14a6.5,6.5 0 0 1 6.5,6.5v5h-5v-5a1.5,1.5 0 0 0 -1.5,-1.5h-14a1.5,1.5 0 0 0 -1.5,1.5v5z M26,33h44a7,7 0 0 1 7,7v26a7,7 0 0 1 -7,7h-44a7,7 0 0 1 -7,-7v-26a7,7 0 0 1 7,-7z M38.3,50L34,54.3L45,65.3L63,46.2L58.6,42.1L45,56.7z</string>
</resources>
